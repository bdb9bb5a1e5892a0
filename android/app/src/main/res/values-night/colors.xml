<resources>
    <!-- Equal to darkColors in src/theme/colors.ts. -->
    <color name="page">#0b0b0f</color>
    <color name="accent">#5fd4c4</color>
</resources>
