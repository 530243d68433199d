<?xml version="1.0" encoding="utf-8"?>
<!-- API 28 to 30. data_extraction_rules.xml explains the policy. -->
<full-backup-content>
    <include domain="root" path="." requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
    <exclude domain="file" path="sources" />
    <exclude domain="file" path="recordings" />
</full-backup-content>
