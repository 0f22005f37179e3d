<resources>
    <color name="launch_background">#12294D</color>
    <color name="accent">#5CC4FF</color>
</resources>
