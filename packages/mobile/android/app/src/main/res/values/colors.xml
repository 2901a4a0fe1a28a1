<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#0761E0</color>
    <color name="page">#FBFBFC</color>
    <color name="mark_background">#FFC043</color>
</resources>
