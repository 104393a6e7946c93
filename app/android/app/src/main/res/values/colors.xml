<resources>
    <color name="icon_background">#1F4E9E</color>
    <color name="window_background">#EEF1F5</color>
</resources>
