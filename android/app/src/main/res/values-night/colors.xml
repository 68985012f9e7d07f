<resources>
    <color name="app_background">#0B0D0C</color>
    <color name="app_accent">#3DD264</color>
</resources>
