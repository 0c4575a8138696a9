<resources>
    <color name="page">#0C171C</color>
    <color name="control">#8AD3EA</color>
</resources>
