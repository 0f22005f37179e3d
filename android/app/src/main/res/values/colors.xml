<resources>
    <color name="icon_background">#183D72</color>
    <color name="launch_background">#183D72</color>
    <color name="accent">#0B6FC2</color>
</resources>
