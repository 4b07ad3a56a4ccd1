<resources>
    <string name="app_name">Squash Match Record</string>
    <string name="launcher_name">Squash Record</string>
</resources>
