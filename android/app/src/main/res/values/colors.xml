<!-- The light theme of helpers/theme.ts. -->
<resources>
    <color name="accent">#BC3A15</color>
    <color name="background">#F7F2EA</color>
    <color name="launcher_background">#14110F</color>
</resources>
