<?xml version="1.0" encoding="utf-8"?>
<!-- The dark tokens of src/theme/colors.js. -->
<resources>
    <color name="background">#171D27</color>
    <color name="surface">#222B38</color>
    <color name="outline_variant">#323D4D</color>
    <color name="on_surface">#E9EBEF</color>
    <color name="primary">#FFB257</color>
</resources>
