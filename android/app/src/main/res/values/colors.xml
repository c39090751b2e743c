<resources>
    <color name="bootsplash_background">#FFFFFF</color>
    <color name="launcher_background">#0B1F4B</color>
    <color name="launcher_foreground">#FFC933</color>
    <color name="primary">#0B5FEA</color>
</resources>
