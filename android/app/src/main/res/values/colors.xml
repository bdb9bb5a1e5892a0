<resources>
    <!-- Equal to lightColors in src/theme/colors.ts. -->
    <color name="page">#ffffff</color>
    <color name="accent">#0a6b63</color>
    <color name="ic_launcher_background">#0a6b63</color>
</resources>
