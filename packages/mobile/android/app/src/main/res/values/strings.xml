<resources>
    <string name="app_name">Vaivem</string>
</resources>
