<preset version="1" id="02f8b700-600c-4c9f-bce7-6fe47fad73b0" program="9">
  <name>Asteroid Belt</name>
  <category>Effects</category>
  <patch voiceMode="poly" glideMs="0" velocitySens="0.5" masterLevel="0.69">
    <osc enabled="true" partialCount="16" resolution="modern" level="0.69" coarse="-12" fine="0">
      <partials>1 0.8 0.35 0.4 0.1 0.16 0.03 0.08</partials>
      <env attackMs="25" decayMs="1800" sustain="0.7" releaseMs="2400"/>
    </osc>
    <osc enabled="true" partialCount="64" resolution="modern" level="0.33" coarse="-5" fine="0">
      <partials>0 0 0 1 0 0 0 0 0 0 0.5 0 0 0 0 0 0 0 0 0 0.22 0 0 0 0 0 0 0 0 0 0 0 0 0.08</partials>
      <env attackMs="1" decayMs="1000" sustain="0.9" releaseMs="1800"/>
    </osc>
    <noise mode="lofi" level="0.018"/>
    <lfo shape="sampleHold" sync="true" rateHz="5" division="1/8" retrigger="true"/>
    <lfo shape="saw" sync="true" rateHz="5" division="1/8" retrigger="true"/>
    <delay enabled="true" sync="true" timeMs="250" division="1/8D" feedback="0.3" crossFeedback="0.38" lpHz="7500" hpHz="450" mix="0.38"/>
    <delay enabled="true" sync="true" timeMs="250" division="1/4T" feedback="0.3" crossFeedback="0.38" lpHz="7500" hpHz="450" mix="0.38"/>
    <route id="08828309-49eb-4162-a48c-09cb6de6b11a" source="lfo1" destination="osc2Pitch" amount="1"/>
    <route id="fe433171-7b3a-4854-b168-05450776b197" source="lfo2" destination="osc2Level" amount="-0.67"/>
    <route id="c3a751aa-26bf-4435-8f71-fef961b52f75" source="keyTrack" destination="osc2Level" amount="-0.19"/>
    <route id="ce2279d9-44fd-4ce9-9389-4cdef36ff5da" source="modWheel" destination="lfo1Rate" amount="0.4"/>
    <route id="0f290b10-c9f3-47d7-96ff-76126d62ca07" source="modWheel" destination="lfo2Rate" amount="0.4"/>
  </patch>
</preset>
