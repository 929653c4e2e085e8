<resources>
    <color name="accent">#62C268</color>
    <color name="bootsplash_background">#000000</color>
    <color name="dialog_accent">#26702B</color>
</resources>
