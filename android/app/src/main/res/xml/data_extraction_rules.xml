<?xml version="1.0" encoding="utf-8"?>
<!-- API 31 and later. backup_rules.xml states the same policy for earlier versions. -->
<data-extraction-rules>
    <!-- The 25 MB quota holds only a few photos, and records are useless without their files. -->
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- These directories hold uncropped frames: see domain/storageLayout.ts. -->
    <device-transfer>
        <exclude domain="file" path="sources" />
        <exclude domain="file" path="recordings" />
    </device-transfer>
</data-extraction-rules>
