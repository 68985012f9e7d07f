<resources>
    <string name="app_name">Kerbline</string>
</resources>
