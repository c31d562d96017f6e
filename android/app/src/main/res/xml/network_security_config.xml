<?xml version="1.0" encoding="utf-8"?>
<!--
  Self-hosted servers often use a private certificate authority, or HTTP on a LAN.
  This file cannot express address ranges, so src/utils/server_url.js restricts
  HTTP to private hosts.
-->
<network-security-config xmlns:tools="http://schemas.android.com/tools">
    <base-config cleartextTrafficPermitted="true" tools:ignore="InsecureBaseConfiguration">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" tools:ignore="AcceptsUserCertificates" />
        </trust-anchors>
    </base-config>
</network-security-config>
