<resources>
    <color name="accent">#0f7a72</color>
    <color name="launch_background">#c8dad3</color>
</resources>
