<preset version="1" id="69eb48ff-0fdd-4143-8aeb-694b5f95b548" program="126">
  <name>Shortwave Dial</name>
  <category>Effects</category>
  <patch voiceMode="poly" glideMs="0" velocitySens="0.4" masterLevel="0.58">
    <osc enabled="true" partialCount="16" resolution="modern" level="0.07" coarse="17" fine="0">
      <partials>1 0.08</partials>
      <env attackMs="20" decayMs="10" sustain="1" releaseMs="260"/>
    </osc>
    <osc enabled="true" partialCount="16" resolution="lofi" level="0" coarse="19" fine="0">
      <partials>1 0 0.067</partials>
      <env attackMs="2" decayMs="10" sustain="1" releaseMs="200"/>
    </osc>
    <noise mode="white" level="0.16"/>
    <lfo shape="sampleHold" sync="false" rateHz="13" division="1/4" retrigger="true"/>
    <lfo shape="sine" sync="false" rateHz="0.22" division="1/4" retrigger="true"/>
    <delay enabled="true" sync="false" timeMs="1" division="1/8" feedback="0" crossFeedback="0" lpHz="2600" hpHz="500" mix="1"/>
    <delay enabled="false" sync="false" timeMs="375" division="1/8D" feedback="0.3" crossFeedback="0" lpHz="20000" hpHz="20" mix="0.25"/>
    <route id="d9dc955d-c14c-4574-841a-6d377ae9b941" source="lfo1" destination="osc2Level" amount="0.33"/>
    <route id="6470f29d-c39a-4316-8a1d-5aecfe0b3172" source="lfo1" destination="osc2Level" amount="0.33"/>
    <route id="d5031881-0f34-415d-882a-207a5e531ded" source="lfo1" destination="osc2Level" amount="0.33"/>
    <route id="62cfa075-1e7f-46fb-bcb4-64b9d2c9bff6" source="lfo2" destination="osc1Pitch" amount="0.62"/>
    <route id="94f0c55d-9a8e-4ea6-b298-2c49180966b4" source="lfo2" destination="noiseLevel" amount="0.07"/>
    <route id="4803586e-58e8-411d-ad12-895ffcc04a55" source="modWheel" destination="osc2Pitch" amount="-0.45"/>
    <route id="5f7ac868-99d9-45d0-9751-9e44e443584a" source="modWheel" destination="osc1Pitch" amount="-0.7"/>
    <route id="1fb14882-c818-4f72-9d7e-9256e97cb30e" source="modWheel" destination="noiseLevel" amount="0.1"/>
  </patch>
</preset>
