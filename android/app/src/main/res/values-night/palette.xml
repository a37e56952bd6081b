<!-- The dark values of src/shared/ui/theme/palette.ts. -->
<resources>
    <bool name="is_light_theme">false</bool>
    <color name="app_background">#0f172a</color>
    <color name="app_primary">#60a5fa</color>
</resources>
