<resources>
    <color name="surface">#231E18</color>
    <color name="tinted">#3E2E23</color>
    <color name="ink">#F0E8DC</color>
    <color name="ink_secondary">#C2F0E8DC</color>
    <color name="accent">#E09971</color>
    <color name="cover_shade">#80000000</color>
</resources>
