<resources>
    <string name="app_name">FileTally</string>
</resources>
