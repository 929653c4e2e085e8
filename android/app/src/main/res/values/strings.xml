<resources>
    <string name="app_name">SiteAttest</string>
</resources>
