<resources>
    <string name="app_name">함께 성경읽기</string>
</resources>
