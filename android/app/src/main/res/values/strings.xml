<resources>
    <string name="app_name">Riffle</string>
</resources>
