<resources>
    <color name="bootsplash_background">#0a0b0a</color>
    <color name="accent">#566200</color>
    <color name="background">#f6f7f3</color>
</resources>
