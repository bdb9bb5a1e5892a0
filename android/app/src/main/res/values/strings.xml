<resources>
    <string name="app_name">Tenfold</string>
</resources>
