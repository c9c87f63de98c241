<resources>
    <color name="accent">#e2f23c</color>
    <color name="background">#0a0b0a</color>
</resources>
