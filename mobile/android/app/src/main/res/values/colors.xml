<resources>
    <color name="page">#000000</color>
    <color name="accent">#FFCC00</color>
    <color name="ball">#1A1A1A</color>
    <color name="ball_edge">#4D4D4D</color>
</resources>
