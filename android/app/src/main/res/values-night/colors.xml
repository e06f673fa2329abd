<!-- The dark theme of helpers/theme.ts. -->
<resources>
    <color name="accent">#FF7445</color>
    <color name="background">#14110F</color>
</resources>
