<resources>
    <string name="app_name">TravelPoints</string>
</resources>
