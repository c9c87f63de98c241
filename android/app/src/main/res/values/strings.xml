<resources>
    <string name="app_name">Volea</string>
</resources>
