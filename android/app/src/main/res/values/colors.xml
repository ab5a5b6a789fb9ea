<resources>
    <color name="page">#151718</color>
    <color name="raised">#24272C</color>
    <color name="mint">#8DC28A</color>
</resources>
