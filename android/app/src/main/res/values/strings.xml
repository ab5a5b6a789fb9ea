<resources>
    <string name="app_name">Fullrep</string>
</resources>
