<?xml version="1.0" encoding="utf-8"?>
<!-- The light tokens of src/theme/colors.js. -->
<resources>
    <color name="accent">#F59423</color>
    <color name="background">#FFFDF9</color>
    <color name="surface">#FFFFFF</color>
    <color name="outline_variant">#E9E3D5</color>
    <color name="on_surface">#1F2430</color>
    <color name="primary">#AE4508</color>
</resources>
