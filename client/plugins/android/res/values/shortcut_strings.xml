<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_breathe">Need a minute</string>
</resources>
