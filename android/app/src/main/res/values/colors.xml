<resources>
    <color name="sky">#BBDEF0</color>
</resources>
