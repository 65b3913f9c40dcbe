<resources>
  <color name="accent">#ff6a52</color>
  <color name="surface">#14100d</color>
</resources>
