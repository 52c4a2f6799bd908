<resources>
    <string name="app_name">Reliefmark</string>
</resources>
