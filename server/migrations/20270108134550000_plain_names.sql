alter table parcels rename to large_messages;

alter table casts rename wish to command;
update casts
  set progress = progress - 'wasBedtime' || jsonb_build_object('wasPauseDue', progress -> 'wasBedtime');
