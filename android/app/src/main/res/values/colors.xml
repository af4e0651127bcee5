<resources>
    <color name="paper">#E9DFD1</color>
    <color name="surface">#F4ECE0</color>
    <color name="tinted">#E0CCBA</color>
    <color name="ink">#2A221C</color>
    <color name="ink_secondary">#D12A221C</color>
    <color name="accent">#7D4B2D</color>
</resources>
