<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#5AA4FF</color>
    <color name="page">#1B1C1F</color>
</resources>
