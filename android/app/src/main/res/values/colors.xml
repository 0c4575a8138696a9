<resources>
    <color name="brand">#0C4A5E</color>
    <color name="accent">#FFCB2F</color>
    <color name="page">#FFFFFF</color>
    <color name="control">#0C4A5E</color>
</resources>
