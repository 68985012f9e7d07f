<resources>
    <color name="app_background">#F5F7F5</color>
    <color name="app_accent">#0B7F2A</color>
    <color name="ic_launcher_background">#0B7F2A</color>
</resources>
