<resources>
    <color name="sky">#BBDEF0</color>
    <color name="launch_background">@color/sky</color>
</resources>
