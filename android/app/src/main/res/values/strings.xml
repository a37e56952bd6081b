<resources xmlns:tools="http://schemas.android.com/tools" tools:locale="ja">
    <string name="app_name">ドボトレ</string>
</resources>
