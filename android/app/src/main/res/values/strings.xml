<resources>
    <string name="app_name">Travel Points</string>
</resources>
