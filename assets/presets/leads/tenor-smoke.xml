<preset version="1" id="b5c97827-b5d6-4e19-8cdf-aaf17b9184d7" program="104">
  <name>Tenor Smoke</name>
  <category>Leads</category>
  <patch voiceMode="monoLegato" glideMs="35" velocitySens="0.6" masterLevel="0.83">
    <osc enabled="true" partialCount="16" resolution="modern" level="0.62" coarse="-12" fine="-36">
      <partials>0.7 1 0.45 0.75 0.5 0.14 0.1 0.05 0.03</partials>
      <env attackMs="42" decayMs="100" sustain="1" releaseMs="110"/>
    </osc>
    <osc enabled="true" partialCount="64" resolution="modern" level="0" coarse="-12" fine="-36">
      <partials>0.002 0.02 0.111 0.36 0.692 0.797 0.59 0.399 0.458 0.693 0.923 1 0.881 0.644 0.417 0.282 0.245 0.273 0.328 0.384 0.426 0.443 0.433 0.397 0.342 0.276 0.21 0.149 0.1 0.062 0.037 0.02 0.01 0.005 0.002 0.001</partials>
      <env attackMs="70" decayMs="900" sustain="0.65" releaseMs="80"/>
    </osc>
    <noise mode="white" level="0.008"/>
    <lfo shape="sine" sync="false" rateHz="4.8" division="1/4" retrigger="true"/>
    <lfo shape="triangle" sync="false" rateHz="20" division="1/4" retrigger="false"/>
    <delay enabled="true" sync="false" timeMs="139" division="1/8" feedback="0.18" crossFeedback="0.25" lpHz="3800" hpHz="450" mix="0.13"/>
    <delay enabled="true" sync="false" timeMs="211" division="1/8" feedback="0.18" crossFeedback="0.25" lpHz="3800" hpHz="450" mix="0.13"/>
    <route id="555f5d26-362c-4d9b-9bbe-424f4d48aca8" source="env1" destination="osc1Pitch" amount="0.03"/>
    <route id="3bbd4a5d-ad1f-4cb9-ae4a-2f052fcaaffe" source="env1" destination="osc2Pitch" amount="0.03"/>
    <route id="99766b7b-060e-418d-87a6-1434c1e2cea6" source="lfo1" destination="osc1Pitch" amount="0.008"/>
    <route id="ff07f4e5-0292-4149-b3c1-5188615a886b" source="lfo1" destination="osc2Pitch" amount="0.008"/>
    <route id="908da69a-4904-4412-ad96-09608d5067ef" source="velocity" destination="osc2Level" amount="0.39"/>
    <route id="58e7e6fa-7813-4f84-9e53-78166021847b" source="lfo2" destination="osc2Level" amount="0.09"/>
    <route id="ba7ab46c-9a01-4464-9b36-93b0fd02ee83" source="keyTrack" destination="osc2Level" amount="-0.33"/>
    <route id="d34b0627-fd2c-4b35-a92e-99dfe9fce1e7" source="modWheel" destination="osc2Level" amount="0.59"/>
    <route id="298e126a-680f-4e3c-ab68-4fccbeec794c" source="modWheel" destination="osc1Level" amount="-0.12"/>
    <route id="5775194a-cae3-4620-aa81-6601f2fe92bc" source="aftertouch" destination="osc2Level" amount="0.33"/>
  </patch>
</preset>
