<resources>
    <string name="app_name">Ramal</string>
</resources>
