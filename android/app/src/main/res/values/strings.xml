<resources>
    <string name="app_name">Group Bible Reading</string>
</resources>
