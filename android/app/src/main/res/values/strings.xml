<resources>
    <string name="app_name">Sixprime</string>
</resources>
