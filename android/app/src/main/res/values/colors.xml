<resources>
    <color name="accent">#FFB224</color>
    <color name="lens">#F5F3EF</color>
</resources>
