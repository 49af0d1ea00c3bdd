<resources>
    <color name="launch_background">#121212</color>
</resources>
