<network-security-config>
    <!-- The development machine: Metro over HTTP, and the API under the dev CA. -->
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">localhost</domain>
        <domain includeSubdomains="false">10.0.2.2</domain>
        <trust-anchors>
            <certificates src="@raw/dev_ca" />
        </trust-anchors>
    </domain-config>
</network-security-config>
