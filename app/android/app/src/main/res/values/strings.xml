<resources>
    <string name="app_name">Vehicle Savings</string>
</resources>
