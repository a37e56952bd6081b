<resources>
    <string name="app_name">Dobotore</string>
</resources>
