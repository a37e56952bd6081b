<!-- The light values of src/shared/ui/theme/palette.ts. -->
<resources>
    <bool name="is_light_theme">true</bool>
    <color name="app_background">#fafbfc</color>
    <color name="app_primary">#2563eb</color>
    <color name="ic_launcher_background">#2563eb</color>
</resources>
