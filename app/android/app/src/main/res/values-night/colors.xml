<resources>
    <color name="window_background">#0C111A</color>
</resources>
